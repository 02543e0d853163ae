import {test} from '@playwright/test';
import {loadDemoCompany} from '../../dev/demo/loadDemoCompany.mjs';

test('load the demo company', () =>
  loadDemoCompany(process.env.E2E_DATABASE_URL));
