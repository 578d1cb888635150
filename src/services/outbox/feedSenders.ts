export const feedSenders = {};
