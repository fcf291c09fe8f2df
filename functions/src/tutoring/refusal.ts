import { RefusalError } from '../callable';

import type { TutoringRefusalReason } from '@/domain/callables/tutoring';

export class TutoringRefusalError extends RefusalError<TutoringRefusalReason> {}
