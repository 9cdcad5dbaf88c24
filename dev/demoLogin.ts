/** The account that `npm run dev` and `npm run dev:fake` fill with a sample season. */
export const DEMO_LOGIN = { email: 'demo@guidetally.test', password: 'demo-password' };
