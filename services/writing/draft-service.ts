import { z } from 'zod';

import type { WritingDraft } from '@/domain/user-collections';
import { applyDraftEdit, countExcessCharacters, type DraftEdit } from '@/domain/writing';

import type { Account } from '../account';
import { getNumber } from '../database/database';
import {
  deleteLocalValue,
  getLocalValue,
  type LocalValue,
  setLocalValue,
} from '../database/local-values';
import { getRecord } from '../database/records';

export interface StoredDraft extends DraftEdit {
  conflictText: string | null;
}

export interface DraftSummary {
  taskId: string;
  wordCount: number;
}

/** An edit that exceeds `MAX_DRAFT_LENGTH`. The rules would refuse it, so it is not synced. */
function getOversizedEditValue(taskId: string): LocalValue<DraftEdit> {
  return {
    key: `oversizedDraft/${taskId}`,
    schema: z.object({ text: z.string(), baseText: z.string() }),
  };
}

export async function loadDraft({ database }: Account, taskId: string): Promise<StoredDraft> {
  const oversizedEdit = await getLocalValue(database, getOversizedEditValue(taskId));
  const draft = await getRecord(database, 'writingDrafts', taskId);
  const text = draft?.text ?? '';
  return { text, baseText: text, conflictText: draft?.conflictText ?? null, ...oversizedEdit };
}

/** Returns the `baseText` of the next edit. */
export async function saveDraft(
  account: Account,
  taskId: string,
  edit: DraftEdit,
): Promise<string> {
  const oversizedEditValue = getOversizedEditValue(taskId);
  if (countExcessCharacters(edit.text) > 0) {
    await account.database.write('user', (transaction) =>
      setLocalValue(transaction, oversizedEditValue, edit),
    );
    return edit.baseText;
  }
  await account.editRecords(async (editor) => {
    const stored = await editor.get('writingDrafts', taskId);
    await editor.put('writingDrafts', taskId, applyDraftEdit(stored, edit));
    await deleteLocalValue(editor.transaction, oversizedEditValue);
  });
  return edit.text;
}

export function updateDraft(
  account: Account,
  taskId: string,
  transformDraft: (draft: WritingDraft) => WritingDraft,
): Promise<void> {
  return account.editRecords(async (editor) => {
    const stored = await editor.get('writingDrafts', taskId);
    if (stored) await editor.put('writingDrafts', taskId, transformDraft(stored));
  });
}

const STARTED_DRAFTS = 'writingDrafts WHERE isDeleted = 0 AND wordCount > 0';

export function listDraftSummaries({ database }: Account): Promise<DraftSummary[]> {
  return database.getAll(`SELECT id AS taskId, wordCount FROM ${STARTED_DRAFTS}`);
}

export function countDrafts({ database }: Account): Promise<number> {
  return getNumber(database, `SELECT count(*) FROM ${STARTED_DRAFTS}`);
}
