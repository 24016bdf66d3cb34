export const loadReportFont = () => Promise.resolve(new Uint8Array());
