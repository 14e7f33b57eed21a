function getUuid(shortId: string): string {
  return `7167${shortId}-d2bf-432c-a5b8-2e8ccdd75424`;
}

export const SERVICE_UUID = getUuid('0001');

export const CHARACTERISTIC_UUIDS = {
  protocolVersion: getUuid('0002'),
  telemetry: getUuid('0003'),
  command: getUuid('0004'),
  reply: getUuid('0005'),
  firmwareData: getUuid('0006'),
  firmwareAck: getUuid('0007'),
};
