import {createMigratedDatabase} from './databases.js';

export default async function setUpDatabase(project) {
  const {databaseUrl, dropDatabase} = await createMigratedDatabase();
  project.provide('databaseUrl', databaseUrl);
  return dropDatabase;
}
