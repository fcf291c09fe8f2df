import { format, parseISO } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/contexts/dependencies-context';

const PATTERNS = {
  'zh-Hans': {
    time: 'HH:mm',
    weekday: 'EEE',
    weekdayNarrow: 'EEEEE',
    day: 'M月d日',
    date: 'yyyy年M月d日',
    month: 'yyyy年M月',
  },
  en: {
    time: 'HH:mm',
    weekday: 'EEE',
    weekdayNarrow: 'EEEEE',
    day: 'd MMM',
    date: 'd MMM yyyy',
    month: 'MMMM yyyy',
  },
};

/** Formats an instant (in the phone's time zone) or a `YYYY-MM-DD` date in the UI language. */
export type DateFormat = (value: number | string, pattern: keyof typeof PATTERNS.en) => string;

export function useDateFormat(): DateFormat {
  const { clock } = useDependencies();
  const isChinese = useTranslation().i18n.language === 'zh-Hans';

  return useMemo(() => {
    const [patterns, locale] = isChinese ? [PATTERNS['zh-Hans'], zhCN] : [PATTERNS.en, enGB];
    return (value, pattern) => {
      const date = typeof value === 'string' ? parseISO(value) : clock.toDate(value);
      return format(date, patterns[pattern], { locale });
    };
  }, [clock, isChinese]);
}
