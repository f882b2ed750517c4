/** The account that the development server creates at start. */
export const TEST_LOGIN = { email: 'traveler@example.com', password: 'stopfolio-dev' };
