import type { RowErrorDetails } from '../importResult';

/** Ends the parsing of one CSV row, which is then listed and skipped. */
export class InvalidRowError extends Error {
  readonly details: RowErrorDetails;

  constructor(details: RowErrorDetails) {
    super(`CSV row has errorCode "${details.errorCode}"`);
    this.details = details;
  }
}
