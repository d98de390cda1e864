/** What Apple's sheet does when the app shows it. */
export const appleSheet = { show: jest.fn() };
