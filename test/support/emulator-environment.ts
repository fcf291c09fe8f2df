import { EMULATOR_ENVIRONMENT } from '@/dev/emulator-environment';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
