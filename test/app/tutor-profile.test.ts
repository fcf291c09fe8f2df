import type { TutorProfile } from '@/domain/tutor';
import { adminFirestore } from '@/test/support/admin';
import { launchApp, launchAs, launchAsLearner, type RunningApp } from '@/test/support/app';
import { TestDevice } from '@/test/support/device';
import { dropNextReply } from '@/test/support/lost-reply';
import { createTutor, getTutor } from '@/test/support/tutoring';
import { createUser } from '@/test/support/users';

const NEW_PROFILE = { displayName: '', stage: null, goal: null };
const MONDAY_MORNING = [{ weekday: 1, startTime: '09:00' }];

function setRole(uid: string, role: string) {
  return adminFirestore.doc(`users/${uid}`).update({ role });
}

async function openCardEditor(profile: Partial<TutorProfile> = {}) {
  const app = await launchAs(await createTutor(profile));
  await app.pressButton('Edit your card');
  return app;
}

async function openAvailability(profile: Partial<TutorProfile> = {}) {
  const app = await launchAs(await createTutor(profile));
  await app.pressButton('Set your hours');
  return app;
}

async function saveAvailability(app: RunningApp) {
  await app.pressButton('Save availability');
  await app.findByText(/^Saved\./);
}

describe('role', () => {
  it('replaces onboarding with the tutor tabs when the role is granted', async () => {
    const user = await createUser({ profile: NEW_PROFILE });
    const device = new TestDevice();
    await device.signIn(user);
    const app = launchApp(device);
    await app.findByLabelText('Your name');

    await setRole(user.uid, 'tutor');

    expect(await app.findByRole('button', { name: 'Create your card' })).toBeOnTheScreen();
  });

  it('returns to the learner tabs when the role is revoked', async () => {
    const app = await launchAsLearner({ role: 'tutor' });
    await app.findByRole('tab', { name: 'Schedule' });

    await setRole(app.user.uid, 'learner');

    expect(await app.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('card', () => {
  it("saves a first card in the phone's time zone and continues to availability", async () => {
    const device = new TestDevice();
    device.clock.timeZone = 'America/Toronto';
    const app = await launchAs(await createUser({ role: 'tutor', profile: NEW_PROFILE }), device);
    await app.pressButton('Create your card');
    await app.typeText('Name', ' Noah ');
    await app.pressButton('Canadian');
    await app.pressButton('Workplace');
    await app.pressButton('Save card');

    await app.findByText('Hours are in Toronto time.');
    expect(await getTutor(app.user.uid)).toMatchObject({
      name: 'Noah',
      accent: 'ca',
      topics: ['daily', 'travel'],
      timeZone: 'America/Toronto',
    });
  });

  it('asks for a missing name', async () => {
    const app = await openCardEditor();
    await app.typeText('Name', ' ');
    await app.pressButton('Save card');

    expect(await app.findByText('Enter the name that learners will see.')).toBeOnTheScreen();
  });

  it('restores an unsaved introduction after a restart', async () => {
    const app = await openCardEditor();
    await app.typeText('About you', 'From Bristol');
    app.kill();

    const restartedApp = launchApp(app.device);
    await restartedApp.pressButton('Edit your card');

    expect(await restartedApp.findByLabelText('About you')).toHaveDisplayValue('From Bristol');
  });

  it('saves a searched time zone and keeps the weekly hours', async () => {
    const app = await openCardEditor({ weeklySlots: MONDAY_MORNING });
    await app.pressButton(/Your weekly hours follow/);
    await app.typeText('Search a city or country', 'beijing');
    await app.pressRadio(/Shanghai/);
    await app.pressButton('Save card');

    await app.findByText('Card saved');
    expect(await getTutor(app.user.uid)).toMatchObject({
      timeZone: 'Asia/Shanghai',
      weeklySlots: MONDAY_MORNING,
    });
  });
});

describe('availability', () => {
  it('publishes a preset copied to the weekdays', async () => {
    const app = await openAvailability();
    await app.pressCheckbox('09:00–12:00');
    await app.pressCheckbox('11:30');
    await app.pressButton('Copy to other days');
    await app.pressCheckbox('Weekdays');
    await app.pressButton('Copy hours');
    await saveAvailability(app);
    await app.pressTab('Availability');

    expect(await app.findByRole('button', { name: 'Fri 09:00–11:30' })).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Sat Not available' })).toBeOnTheScreen();
  });

  it('saves a day off', async () => {
    const device = new TestDevice();
    device.clock.instant = Date.parse('2040-03-07T12:00:00Z');
    const app = await launchAs(await createTutor(), device);
    await app.pressTab('Availability');
    await app.pressButton(/Days off/);
    await app.pressCheckbox('Mon 12 Mar');
    await saveAvailability(app);

    expect(await getTutor(app.user.uid)).toMatchObject({ daysOff: ['2040-03-12'] });
  });

  it('keeps unsaved hours when the tutor declines to discard them', async () => {
    const app = await openAvailability();
    await app.pressCheckbox('07:00');
    await app.pressButton('Back');
    await app.pressButton('Keep editing');

    expect(await app.findByRole('checkbox', { name: '07:00' })).toBeChecked();
  });

  it('leaves the editor when the tutor discards the changes', async () => {
    const app = await openAvailability();
    await app.pressCheckbox('07:00');
    await app.pressButton('Back');
    await app.pressButton('Discard changes');

    expect(await app.findByText('No sessions booked')).toBeOnTheScreen();
  });

  it('does not restore discarded hours', async () => {
    const app = await openAvailability();
    await app.pressCheckbox('07:00');
    await app.pressButton('Back');
    await app.pressButton('Discard changes');

    await app.pressButton('Set your hours');

    expect(await app.findByRole('checkbox', { name: '07:00' })).not.toBeChecked();
  });

  it('restores unsaved hours after a restart, marked as unsaved', async () => {
    const app = await openAvailability();
    await app.pressCheckbox('07:00');
    app.kill();

    const restartedApp = launchApp(app.device);
    await restartedApp.pressButton('Set your hours');

    expect(await restartedApp.findByRole('checkbox', { name: '07:00' })).toBeChecked();
    expect(restartedApp.getByText(/^Your changes from last time are back/)).toBeOnTheScreen();
  });

  it('saves the reversal of an edit whose reply was lost', async () => {
    const app = await openAvailability();
    await app.pressCheckbox('09:00');
    dropNextReply('saveTutorProfile');
    await app.pressButton('Save availability');
    await app.findByText('The server is taking too long. Please try again.');

    await app.pressCheckbox('09:00');
    await saveAvailability(app);

    expect(await getTutor(app.user.uid)).toMatchObject({ weeklySlots: [] });
  });

  it('keeps the edits through an offline save, and saves them after reconnecting', async () => {
    const app = await openAvailability();
    await app.pressCheckbox('09:00');
    app.device.setOnline(false);
    await app.pressButton('Save availability');
    await app.findByText("You're offline. Connect and try again.");
    app.device.setOnline(true);
    await saveAvailability(app);

    expect(await getTutor(app.user.uid)).toMatchObject({ weeklySlots: MONDAY_MORNING });
  });
});
