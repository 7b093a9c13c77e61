/** The demo data for TypeScript. dev/seeding/demo_data.py describes and validates the files. */
import maple from './maple.json';
import riverbend from './riverbend.json';
import accounts from './users.json';

export const DEMO_AGENCIES = [maple, riverbend];
export const DEMO_USERS = accounts.users;
export const DEMO_PASSWORD = accounts.password;

export const TEST_LOGINS = DEMO_USERS.filter(user => user.loginLabel);
