import { safeName } from '@/utils/fileNames';

export const padded = (number, digits) => String(number).padStart(digits, '0');

export const photoFolder = ({ number, title }) => `photos/${padded(number, 4)} ${safeName(title)}`.trim();
