export const standInServices = () => ({});
