// The wording of an estimate, shared by the screens and the PDF.
import {
  computeLineAmount,
  computeRoundingDifference,
} from '@sightglass/domain/estimates/totals';
import { formatMoney, formatUnitPrice } from '@sightglass/domain/money';
import { formatEquipmentName } from '@sightglass/domain/records/equipment';
import dayjs from 'dayjs';

export const LINE_KIND_LABELS = {
  part: 'Part',
  labor: 'Labour',
  other: 'Other',
};

export const ESTIMATE_STATUSES = {
  draft: { label: 'Draft', tone: 'primary' },
  sent: { label: 'Sent', tone: 'violet' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
};

const decimalFormatter = new Intl.NumberFormat('en-US', {
  maximumFractionDigits: 6,
});

/** dayjs reads a day without a time as local midnight, so the day is the same in every time zone. */
export const formatDate = day => dayjs(day).format('MMMM D, YYYY');

export const formatSigningTime = timestamp =>
  dayjs(timestamp).format('MMMM D, YYYY [at] h:mm A [(UTC]Z[)]');

export const describeLine = (line, currency) => ({
  kind: LINE_KIND_LABELS[line.kind],
  description: line.description || LINE_KIND_LABELS[line.kind],
  quantity: decimalFormatter.format(line.qty),
  unitPrice: formatUnitPrice(line.unitPrice, currency),
  amount: formatMoney(computeLineAmount(line), currency),
});

/** Returns the rows `{name, label, text}` below the lines. The last is the total. */
export function listTotalRows({
  lines,
  taxRate,
  subtotal,
  tax,
  total,
  currency,
}) {
  const rounding = computeRoundingDifference(lines);
  return [
    ...(rounding ? [['rounding', 'Rounding', rounding]] : []),
    ['subtotal', 'Subtotal', subtotal],
    ['tax', `Tax (${decimalFormatter.format(taxRate)}%)`, tax],
    ['total', 'Total', total],
  ].map(([name, label, amount]) => ({
    name,
    label,
    text: formatMoney(amount, currency),
  }));
}

/** Returns the texts of the customer's document for an estimate that has `details`. */
export function describeDocument({ details, validUntil, scope, note }) {
  const { company, technicianName } = details;
  const listSections = textByLabel =>
    Object.entries(textByLabel)
      .filter(([, text]) => text)
      .map(([label, text]) => ({ label, text }));
  const describeUnit = unit =>
    `${formatEquipmentName(unit)}${unit.serial && `, serial ${unit.serial}`}`;
  return {
    senderName: company.name || technicianName,
    senderText: [
      company.address,
      company.phone,
      company.licenceNumber && `Licence ${company.licenceNumber}`,
    ]
      .filter(Boolean)
      .join('\n'),
    dates: listSections({
      Date: formatDate(details.issuedOn),
      'Valid until': formatDate(validUntil),
    }),
    parties: [
      { label: 'Prepared for', name: details.customerName, text: '' },
      { label: 'Site', name: details.siteLabel, text: details.address },
      { label: 'Prepared by', name: technicianName, text: '' },
    ],
    openingSections: listSections({
      Equipment: details.equipment.map(describeUnit).join('\n'),
      'Scope of work': scope,
    }),
    closingSections: listSections({ Note: note, Terms: company.terms }),
  };
}

export const isExpired = ({ validUntil }) => dayjs().isAfter(validUntil, 'day');
