import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';

export const LEGAL_DOCUMENTS = ['help', 'privacy', 'terms'] as const;
export type LegalDocument = (typeof LEGAL_DOCUMENTS)[number];

export const DOCUMENT_BADGES: Record<LegalDocument, { icon: IconName; tone: Tone }> = {
  help: { icon: 'help-circle', tone: 'reading' },
  privacy: { icon: 'shield-checkmark', tone: 'listening' },
  terms: { icon: 'document-text', tone: 'stats' },
};
