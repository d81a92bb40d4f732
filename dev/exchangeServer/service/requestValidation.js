import moment from 'moment';
import { OperationError, ServiceFault } from './errors';

const FOLDER_NAMES = ['inbox', 'calendar'];

// Windows zone ids without daylight saving time, and their offsets in minutes.
const UTC_OFFSETS = {
  UTC: 0,
  'Russian Standard Time': 180,
  'India Standard Time': 330,
  'Tokyo Standard Time': 540,
};

/** The deserializer reads `__type` only as the first key of its object. */
export function assertTypeKeysAreFirst(value) {
  if (value === null || typeof value !== 'object') {
    return;
  }
  if (Object.keys(value).indexOf('__type') > 0) {
    throw new ServiceFault(
      'MemberAccessException',
      `__type must be the first key of ${value.__type}`,
    );
  }
  Object.values(value).forEach(assertTypeKeysAreFirst);
}

/** Returns the member of `typeNames` that `value.__type` names. */
export function readType(value, typeNames) {
  const typeName = typeNames.find(
    name => value?.__type === `${name}:#Exchange`,
  );
  if (!typeName) {
    throw new ServiceFault(
      'MemberAccessException',
      `__type must be one of ${typeNames.join(', ')}, got ${value?.__type}`,
    );
  }
  return typeName;
}

export function readFieldUri(property, knownFieldUris) {
  readType(property, ['PropertyUri']);
  if (!knownFieldUris.includes(property.FieldURI)) {
    throw new ServiceFault(
      'SerializationException',
      `FieldURI must be a known property, got ${property.FieldURI}`,
    );
  }
  return property.FieldURI;
}

/** Returns the field URIs that an ItemShape or a FolderShape selects. */
export function readShape(shape, knownFieldUris) {
  if (!shape?.BaseShape) {
    throw new ServiceFault('SerializationException', 'BaseShape is required');
  }
  const fieldUris = (shape.AdditionalProperties ?? []).map(property =>
    readFieldUri(property, knownFieldUris),
  );
  return shape.BaseShape === 'IdOnly' ? fieldUris : knownFieldUris;
}

export function readFolderName(folderIds) {
  const folderId = folderIds?.[0];
  readType(folderId, ['DistinguishedFolderId']);
  if (!FOLDER_NAMES.includes(folderId.Id)) {
    throw new OperationError(
      'ErrorFolderNotFound',
      `Id must be one of ${FOLDER_NAMES.join(', ')}, got ${folderId.Id}`,
    );
  }
  return folderId.Id;
}

export function readTime(text) {
  const time = moment.utc(text, moment.ISO_8601, true);
  if (!time.isValid()) {
    throw new ServiceFault(
      'SerializationException',
      `time must be in ISO 8601 format, got ${text}`,
    );
  }
  return time.valueOf();
}

export function readUtcOffset(header) {
  if (!header?.RequestServerVersion) {
    throw new ServiceFault(
      'InvalidServerVersionException',
      'Header.RequestServerVersion is required',
    );
  }
  const zoneId = header.TimeZoneContext?.TimeZoneDefinition?.Id ?? 'UTC';
  if (!Object.hasOwn(UTC_OFFSETS, zoneId)) {
    throw new OperationError(
      'ErrorTimeZone',
      `TimeZoneDefinition.Id must be a known Windows zone id, got ${zoneId}`,
    );
  }
  return UTC_OFFSETS[zoneId];
}
