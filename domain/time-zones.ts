import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';

import { normalizeSearchText } from './text';

export interface TimeZoneChoice {
  /** An IANA name. */
  timeZone: string;
  /** The zone's common name and its largest cities, in English. */
  description: string;
}

/** Also folds accents, underscores and slashes, so that `sao paulo` finds `São Paulo`. */
function normalizeLocationText(text: string): string {
  return normalizeSearchText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[_/,]/g, ' ');
}

/** Returns `New York` for `America/New_York`. An `Etc/GMT` name has its sign inverted. */
export function getTimeZoneLabel(timeZone: string): string {
  const location = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
  return location.replace(/^GMT([+-])/, (_, sign) => (sign === '+' ? 'GMT-' : 'GMT+'));
}

function describeZone({ alternativeName, mainCities }: RawTimeZone): string {
  return [alternativeName, mainCities.join(', ')].filter(Boolean).join(' · ');
}

/** Accepts any alias. Returns undefined for a zone without a country, such as `UTC`. */
export function describeTimeZone(timeZone: string): string | undefined {
  const zone = rawTimeZones.find(({ group }) => group.includes(timeZone));
  return zone && describeZone(zone);
}

/**
 * Lists the zones in which each word of `searchText` starts a word of the description, country,
 * abbreviation or IANA names. The list is bundled because Hermes lacks `Intl.supportedValuesOf`.
 */
export function searchTimeZones(searchText: string): TimeZoneChoice[] {
  const searchWords = normalizeLocationText(searchText).split(' ');
  return rawTimeZones
    .filter((zone) => {
      const names = [describeZone(zone), zone.countryName, zone.abbreviation, ...zone.group].join(
        ' ',
      );
      const text = ` ${normalizeLocationText(names)}`;
      return searchWords.every((word) => text.includes(` ${word}`));
    })
    .map((zone) => ({ timeZone: zone.name, description: describeZone(zone) }))
    .sort((a, b) => (getTimeZoneLabel(a.timeZone) < getTimeZoneLabel(b.timeZone) ? -1 : 1));
}
