export abstract class ReceiptVerifier {}
