import { createTransport } from 'nodemailer';

import { type CodeSender, DELIVERY_TIMEOUT_MS } from './code-sender';

import { CODE_LIFETIME_MINUTES } from '@/domain/callables/auth';
import type { Language } from '@/domain/language';

export interface SmtpOptions {
  /** A nodemailer connection URL, such as `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
  timeoutMs?: number;
}

const TEMPLATES: Record<Language, (code: string) => { subject: string; text: string }> = {
  'zh-Hans': (code) => ({
    subject: `${code} 是你的莺语验证码`,
    text: `你的莺语登录验证码是 ${code}，${CODE_LIFETIME_MINUTES} 分钟内有效。\n\n请勿告诉他人。如果不是你本人操作，请忽略这封邮件。`,
  }),
  en: (code) => ({
    subject: `${code} is your Oriole code`,
    text: `Your Oriole sign-in code is ${code}. It expires in ${CODE_LIFETIME_MINUTES} minutes.\n\nDon't share it with anyone. If you didn't ask for it, you can ignore this e-mail.`,
  }),
};

export function createSmtpSender(options: SmtpOptions): CodeSender {
  const { url, from, timeoutMs = DELIVERY_TIMEOUT_MS } = options;
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return async ({ to, code, language }) => {
    await transport.sendMail({ from, to, ...TEMPLATES[language](code) });
  };
}
