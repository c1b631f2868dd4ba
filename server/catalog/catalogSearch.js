import { normalizeSearchText } from '@sightglass/domain/jobSearch';

// Technicians type "uF" for "µF", and "1/4" for "¼".
const normalizeCatalogText = text =>
  normalizeSearchText(text).replaceAll('μ', 'u').replaceAll('⁄', '/');

export const buildPartSearchText = ({ mpn, manufacturer, description }) =>
  [mpn, manufacturer, description].map(normalizeCatalogText).join('\n');

const toCatalogPart = ({
  mpn,
  manufacturer,
  description,
  supplier,
  price,
  stock,
  priceDate,
}) => ({ mpn, manufacturer, description, supplier, price, stock, priceDate });

/** Lists every supplier's entry for `mpn`. Letter case, spaces and hyphens are ignored. */
export async function listOffers(catalog, mpn) {
  const parts = await catalog.listPartsByKey(normalizeSearchText(mpn ?? ''));
  return parts.map(toCatalogPart);
}

/** Lists the offers for `query` as a part number, then the parts that contain each of its words. */
export async function searchCatalog(catalog, query, limit) {
  const terms = query
    .split(/[\s,;]+/)
    .map(normalizeCatalogText)
    .filter(Boolean);
  const [offers, matches] = await Promise.all([
    listOffers(catalog, query),
    catalog.searchParts(terms, limit + 1),
  ]);
  const items = [
    ...offers,
    ...matches
      .filter(part => !offers.some(offer => offer.mpn === part.mpn))
      .map(toCatalogPart),
  ];
  return { items: items.slice(0, limit), hasMore: items.length > limit };
}
