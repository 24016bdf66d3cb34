export const standInPickers = () => ({});
