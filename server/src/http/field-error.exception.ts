import { HttpException, HttpStatus } from '@nestjs/common';

/** A rejection that names the fields at fault, so that the app can show each message beside its field. */
export class FieldErrorException extends HttpException {
  constructor(
    readonly fieldErrors: Record<string, string>,
    status: HttpStatus = HttpStatus.BAD_REQUEST,
  ) {
    super(
      Object.entries(fieldErrors)
        .map(([field, message]) => `${field}: ${message}`)
        .join('; '),
      status,
    );
  }
}
