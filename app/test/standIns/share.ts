export const standInShare = () => ({});
export const loadReportFont = async () => new Uint8Array();
