declare module 'ggencoder' {
  /** The fields that the server reads. Which of them are set depends on `aistype`. */
  interface AisMessage {
    valid: boolean;
    /** Set when the sentence is malformed. Empty for a fragment that awaits its successor. */
    error: string;
    /** Payload length in 6-bit characters. */
    msglen: number;
    aistype?: number;
    immsi?: number;
    /** Part number of a type 24 message. */
    part?: number;
    lat?: number;
    lon?: number;
    sog?: number;
    cog?: number;
    hdg?: number;
    shipname?: string;
    /** AIS ship type code. */
    cargo?: number;
    length?: number;
    width?: number;
    /** Distance from the antenna to the bow in meters. */
    dimA?: number;
    /** Distance from the antenna to the port side in meters. */
    dimC?: number;
  }

  const ggencoder: {
    /** `session` collects the fragments of one message. */
    AisDecode: new (sentence: string, session?: object) => AisMessage;
    AisEncode: new (fields: Record<string, string | number>) => { valid: boolean; nmea: string };
  };
  export default ggencoder;
  export type { AisMessage };
}
