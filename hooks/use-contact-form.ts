import { useState } from 'react';

import { isEmailContact, normalizeContact } from '@/domain/contact';

export const CALLING_CODES = [
  '+86',
  '+852',
  '+853',
  '+886',
  '+1',
  '+44',
  '+61',
  '+64',
  '+65',
] as const;
export type CallingCode = (typeof CALLING_CODES)[number];
export type ContactKind = 'phone' | 'email';

export interface ContactForm {
  kind: ContactKind;
  setKind(kind: ContactKind): void;
  callingCode: CallingCode;
  setCallingCode(callingCode: CallingCode): void;
  text: string;
  setText(text: string): void;
  /** The normalized contact, or null while the input is not valid. */
  contact: string | null;
}

function parseContact(text: string, callingCode: CallingCode): string | null {
  const isComplete = callingCode === '+86' || isEmailContact(text) || /[+＋]/.test(text);
  return normalizeContact(isComplete ? text : `${callingCode} ${text}`);
}

/** Holds the phone number and the e-mail address, so that switching loses neither. */
export function useContactForm(): ContactForm {
  const [kind, setKind] = useState<ContactKind>('phone');
  const [callingCode, setCallingCode] = useState<CallingCode>('+86');
  const [texts, setTexts] = useState({ phone: '', email: '' });
  return {
    kind,
    setKind,
    callingCode,
    setCallingCode,
    text: texts[kind],
    setText: (text) => setTexts({ ...texts, [kind]: text }),
    contact: parseContact(texts[kind], callingCode),
  };
}
