export abstract class PushSender {}
