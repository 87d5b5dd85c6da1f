import type { DocumentType } from '../../../contracts/enums';
import type { IconName } from '../ui/Icon';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  aadhaar: 'finger-print-outline',
  pan: 'card-outline',
  driving_licence: 'car-outline',
  address_proof: 'home-outline',
  photo: 'person-circle-outline',
  bank_passbook: 'book-outline',
};
