/** Any address can sign in during development: the code goes to the local mail sink. */
export const TEST_EMAIL = 'owner@parapet.test';
