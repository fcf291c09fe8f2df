import { subWeeks } from 'date-fns';

import { adminFirestore } from './admin';
import { FEEDBACK_FORM } from './tutoring';

/** Writes weekly feedback without sessions, from [fluency, pronunciation, vocabulary], oldest first. */
export async function seedRatings(learnerId: string, ratings: [number, number, number][]) {
  for (const [index, [fluency, pronunciation, vocabulary]] of ratings.entries()) {
    const createdAt = subWeeks(Date.now(), ratings.length - index).getTime();
    await adminFirestore.collection('feedback').add({
      ...FEEDBACK_FORM,
      fluency,
      pronunciation,
      vocabulary,
      learnerId,
      tutorId: null,
      createdAt,
    });
  }
}
