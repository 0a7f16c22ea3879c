import { strings } from '../../i18n';
import { PlainError } from '../errors';

export class DocumentLockedError extends PlainError {
  override message = strings.storage.locked;
}

export class DocumentMissingError extends PlainError {
  override message = strings.storage.missing;
}

export class PageMissingError extends PlainError {
  override message = strings.storage.pageMissing;
}
