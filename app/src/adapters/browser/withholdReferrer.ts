/** The page's address holds the open project's id, which a request for an ad's image would otherwise carry. */
export function withholdReferrer() {
  document.head.append(
    Object.assign(document.createElement('meta'), { name: 'referrer', content: 'no-referrer' }),
  );
}
