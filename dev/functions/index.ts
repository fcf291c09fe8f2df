import { initializeApp } from 'firebase-admin/app';

import { createDevDependencies } from './dependencies';

import { createFunctions } from '@/functions/src/create-functions';

module.exports = createFunctions(createDevDependencies(initializeApp()));
