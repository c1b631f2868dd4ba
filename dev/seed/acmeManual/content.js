import { REFERENCE_SECTIONS } from './referenceSections.js';
import { SERVICE_SECTIONS } from './serviceSections.js';
import { TROUBLESHOOTING_SECTIONS } from './troubleshootingSections.js';

/** A fictional manual. Each section fills one page, after the cover and the contents. */
export const ACME_MANUAL = {
  title: 'Acme RT-48 Service Manual',
  sections: [
    ...REFERENCE_SECTIONS,
    ...TROUBLESHOOTING_SECTIONS,
    ...SERVICE_SECTIONS,
  ],
};
