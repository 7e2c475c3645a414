import { NotFoundException } from '@nestjs/common';

/** Also thrown for another user's session, so that a response does not reveal which ids exist. */
export class SessionNotFoundException extends NotFoundException {
  constructor() {
    super('This session is no longer available');
  }
}
