import { createStore } from 'zustand';

import type { WritingDraft } from '@/domain/user-collections';
import { swapDraftTexts } from '@/domain/writing';

import type { Account } from '../account';
import { TaskQueue } from '../task-queue';
import { loadDraft, saveDraft, updateDraft } from './draft-service';

/** The longest time for which typed text stays unsaved. */
const SAVE_DELAY_MS = 1000;

/** `synced`: the text was replaced by another device's. */
export type SaveStatus = 'saving' | 'saved' | 'synced' | 'failed';

export interface DraftState {
  /** False until the stored draft has been read. */
  isLoaded: boolean;
  text: string;
  conflictText: string | null;
  saveStatus: SaveStatus;
  /** Why the latest read or write failed. */
  error: Error | null;
}

/** Holds one task's draft outside React, saves it, and follows the changes that sync makes. */
export class DraftEditor {
  readonly store = createStore<DraftState>(() => ({
    isLoaded: false,
    text: '',
    conflictText: null,
    saveStatus: 'saved',
    error: null,
  }));
  private readonly queue = new TaskQueue();
  private baseText = '';
  /** The text that was last read or written. Any other text in `store` is unsaved. */
  private savedText = '';
  private saveTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly account: Account,
    private readonly taskId: string,
  ) {}

  /** Loads the draft and follows it until the returned function is called. */
  startWatching(): () => void {
    const { database, deviceStatus } = this.account;
    const unsubscribeDatabase = database.subscribe(() => void this.reloadDraft());
    const unsubscribeStatus = deviceStatus.subscribe(({ isForeground }) => {
      if (!isForeground) void this.saveText();
    });
    void this.reloadDraft();
    return () => {
      unsubscribeDatabase();
      unsubscribeStatus();
    };
  }

  setText(text: string): void {
    this.store.setState({ text, saveStatus: 'saving' });
    this.saveTimer ??= setTimeout(() => void this.saveText(), SAVE_DELAY_MS);
  }

  /** Resolves to false when the text could not be saved. */
  saveText(): Promise<boolean> {
    clearTimeout(this.saveTimer);
    this.saveTimer = undefined;
    return this.runTask(() => this.writeUnsavedText());
  }

  reloadDraft(): Promise<boolean> {
    return this.runTask(() => this.readStoredDraft('synced'));
  }

  restoreConflictText(): Promise<boolean> {
    return this.resolveConflict(swapDraftTexts);
  }

  discardConflictText(): Promise<boolean> {
    return this.resolveConflict((draft) => ({ ...draft, conflictText: null }));
  }

  private resolveConflict(transformDraft: (draft: WritingDraft) => WritingDraft): Promise<boolean> {
    return this.runTask(async () => {
      await this.writeUnsavedText();
      await updateDraft(this.account, this.taskId, transformDraft);
      await this.readStoredDraft('saved');
    });
  }

  private async writeUnsavedText(): Promise<void> {
    const { text } = this.store.getState();
    if (text !== this.savedText) {
      this.baseText = await saveDraft(this.account, this.taskId, { text, baseText: this.baseText });
      this.savedText = text;
    }
    if (text === this.store.getState().text) {
      this.store.setState({ saveStatus: 'saved', error: null });
    }
  }

  /** Unsaved text is never replaced: its save turns the stored text into `conflictText`. */
  private async readStoredDraft(statusIfReplaced: SaveStatus): Promise<void> {
    const { text, baseText, conflictText } = await loadDraft(this.account, this.taskId);
    const state = this.store.getState();
    if (state.text !== this.savedText) return this.store.setState({ conflictText });

    this.baseText = baseText;
    this.savedText = text;
    if (!state.isLoaded) {
      return this.store.setState({
        isLoaded: true,
        text,
        conflictText,
        saveStatus: 'saved',
        error: null,
      });
    }
    const saveStatus = text === state.text ? state.saveStatus : statusIfReplaced;
    this.store.setState({ text, conflictText, saveStatus });
  }

  private runTask(task: () => Promise<void>): Promise<boolean> {
    return this.queue.run(task).then(
      () => true,
      (error: Error) => {
        this.store.setState({ saveStatus: 'failed', error });
        return false;
      },
    );
  }
}
