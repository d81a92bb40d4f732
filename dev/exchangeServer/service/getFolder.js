import { createChangeKey } from '../state/identifiers';
import { readFolderName, readShape } from './requestValidation';

// Unlike item properties, these two are also accepted without their prefix.
const FOLDER_FIELD_URIS = [
  'TotalCount',
  'UnreadCount',
  'folder:TotalCount',
  'folder:UnreadCount',
];

export function serializeFolder(
  mailbox,
  folderName,
  fieldUris = FOLDER_FIELD_URIS,
) {
  const items = folderName === 'inbox' ? mailbox.messages : mailbox.events;
  const counts = {
    TotalCount: items.length,
    UnreadCount: items.filter(item => item.isRead === false).length,
  };
  const memberNames = fieldUris.map(uri => uri.replace('folder:', ''));

  return {
    __type: 'Folder:#Exchange',
    FolderId: {
      ChangeKey: createChangeKey(),
      Id: mailbox.folderIds[folderName],
    },
    ...Object.fromEntries(memberNames.map(name => [name, counts[name]])),
  };
}

export function getFolder(body, { mailbox }) {
  const fieldUris = readShape(body.FolderShape, FOLDER_FIELD_URIS);
  const folderName = readFolderName(body.FolderIds);
  return { Folders: [serializeFolder(mailbox, folderName, fieldUris)] };
}
