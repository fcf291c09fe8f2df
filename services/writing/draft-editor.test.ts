import { waitFor } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns';

import { readDocument } from '@/test/support/admin';
import { TestDevice } from '@/test/support/device';
import { createLearner } from '@/test/support/learners';
import type { TestUser } from '@/test/support/users';

import type { Account } from '../account';
import { pullCollections } from '../sync/pull';
import { DraftEditor } from './draft-editor';
import { loadDraft } from './draft-service';

const TASK_ID = 'task';
const OVERSIZED_TEXT = 'a'.repeat(3001);

async function openEditor(account: Account, device: TestDevice) {
  const editor = new DraftEditor(account, TASK_ID);
  device.cleanups.push(editor.startWatching());
  await editor.reloadDraft();
  return editor;
}

/** Opens the editor on a new phone whose clock is `hoursAgo` behind. */
async function openPhone(user: TestUser, hoursAgo = 0) {
  const device = new TestDevice();
  device.clock.advance(-hoursToMilliseconds(hoursAgo));
  const account = await device.openAccount(user);
  const editor = await openEditor(account, device);
  return {
    device,
    account,
    editor,
    async writeText(text: string) {
      editor.setText(text);
      await editor.saveText();
    },
    async syncDrafts() {
      await pullCollections(account, ['writingDrafts']);
      await account.sync.pushChanges();
      await editor.reloadDraft();
    },
  };
}

/** `phone` has not yet pulled the text "Other" that a second phone uploaded an hour ago. */
async function openPhoneBehindServer(hoursAgo = 0) {
  const user = await createLearner();
  const [phone, otherPhone] = await Promise.all([openPhone(user, hoursAgo), openPhone(user, 1)]);
  await otherPhone.writeText('Other');
  await otherPhone.syncDrafts();
  return phone;
}

async function loseConflict() {
  const phone = await openPhoneBehindServer(2);
  await phone.writeText('Mine');
  await phone.syncDrafts();
  return phone;
}

describe('saving', () => {
  it('saves at once on backgrounding', async () => {
    const { device, account, editor } = await openPhone(await createLearner());
    const editRecords = jest.spyOn(account, 'editRecords');
    editor.setText('One two');

    device.setForeground(false);
    await editor.reloadDraft();

    expect(editRecords).toHaveBeenCalledTimes(1);
  });

  it('keeps a keystroke that arrives during a save', async () => {
    const { account, editor } = await openPhone(await createLearner());
    const unsubscribe = account.database.subscribe(() => editor.setText('One two'));
    editor.setText('One');

    await editor.saveText();
    unsubscribe();
    await editor.saveText();

    expect(await loadDraft(account, TASK_ID)).toMatchObject({
      text: 'One two',
      conflictText: null,
    });
  });

  it('clears the error of a failed first read on reloading', async () => {
    const account = await new TestDevice().openAccount(await createLearner());
    const editor = new DraftEditor(account, TASK_ID);
    jest.spyOn(account.database, 'getAll').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    await editor.reloadDraft();

    await editor.reloadDraft();

    expect(editor.store.getState()).toMatchObject({ isLoaded: true, error: null });
  });

  it('keeps the text and reports a failed save', async () => {
    const { account, editor, writeText } = await openPhone(await createLearner());
    jest.spyOn(account, 'editRecords').mockRejectedValueOnce(new Error('Disk is full'));

    await writeText('One');

    expect(editor.store.getState()).toMatchObject({ text: 'One', saveStatus: 'failed' });
  });
});

describe('a text over the limit', () => {
  it('is restored in full on reopening', async () => {
    const { device, account, writeText } = await openPhone(await createLearner());
    await writeText(OVERSIZED_TEXT);

    const reopenedEditor = await openEditor(account, device);

    expect(reopenedEditor.store.getState().text).toHaveLength(3001);
  });

  it('is uploaded once it has been shortened', async () => {
    const { account, writeText, syncDrafts } = await openPhone(await createLearner());
    await writeText(OVERSIZED_TEXT);

    await writeText('Short enough');
    await syncDrafts();

    expect(await readDocument(`users/${account.uid}/writingDrafts/task`)).toMatchObject({
      text: 'Short enough',
      wordCount: 2,
    });
  });

  it('keeps a text that synced meanwhile as the other version', async () => {
    const { editor, writeText, syncDrafts } = await openPhoneBehindServer();
    await writeText(OVERSIZED_TEXT);
    await syncDrafts();

    await writeText('Mine');
    await editor.reloadDraft();

    expect(editor.store.getState()).toMatchObject({ text: 'Mine', conflictText: 'Other' });
  });
});

describe('sync while the editor is open', () => {
  it('shows the synced text when nothing is unsaved', async () => {
    const { account, editor } = await openPhoneBehindServer();

    await pullCollections(account, ['writingDrafts']);

    await waitFor(() =>
      expect(editor.store.getState()).toMatchObject({ text: 'Other', saveStatus: 'synced' }),
    );
  });

  it('keeps both texts when a text arrives during unsaved typing', async () => {
    const { account, editor } = await openPhoneBehindServer();
    editor.setText('Mine');

    await pullCollections(account, ['writingDrafts']);
    await editor.saveText();
    await editor.reloadDraft();

    expect(editor.store.getState()).toMatchObject({ text: 'Mine', conflictText: 'Other' });
  });

  it('keeps the later text when an earlier offline draft syncs, and offers the earlier', async () => {
    const { editor } = await loseConflict();

    expect(editor.store.getState()).toMatchObject({ text: 'Other', conflictText: 'Mine' });
  });

  it('exchanges the two texts on restoring', async () => {
    const { editor } = await loseConflict();

    await editor.restoreConflictText();

    expect(editor.store.getState()).toMatchObject({ text: 'Mine', conflictText: 'Other' });
  });

  it('removes only the other version on discarding', async () => {
    const { editor } = await loseConflict();

    await editor.discardConflictText();

    expect(editor.store.getState()).toMatchObject({ text: 'Other', conflictText: null });
  });
});
