export const liveScreens = {};
