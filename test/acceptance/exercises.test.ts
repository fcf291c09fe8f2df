import { waitFor } from '@testing-library/react-native';

import { adminFirestore } from '@/test/support/admin';
import { launchAsLearner } from '@/test/support/app';
import { submitFourCorrect } from '@/test/support/exercise-actions';
import { SCHOOL_GATE } from '@/test/support/exercises';

it('acceptance 5: 4 correct answers of 5 score 80, show the explanations and save an Attempt', async () => {
  const app = await launchAsLearner();

  await submitFourCorrect(app);

  expect(app.getByLabelText('Score 80')).toBeOnTheScreen();
  expect(app.getByLabelText('C. 8:00. Your answer, wrong')).toBeOnTheScreen();
  expect(app.getByLabelText('B. 7:40. Correct answer')).toBeOnTheScreen();
  expect(app.getAllByText('Explanation')).toHaveLength(5);
  expect(app.getByText(/还要注意区分 forty 和 fourteen/)).toBeOnTheScreen();
  app.device.setForeground(false);
  await waitFor(async () => {
    const { docs } = await adminFirestore.collection(`users/${app.user.uid}/attempts`).get();
    expect(docs.map((attempt) => attempt.data())).toMatchObject([
      { exerciseId: SCHOOL_GATE.id, kind: 'listening', answers: [2, 1, 2, 2, 2], score: 80 },
    ]);
  });
});
