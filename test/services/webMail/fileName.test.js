import { getAttachmentName } from '../../../src/services/webMail/fileName';

it.each([
  ['attachment; filename="%C3%9Cbersicht%201.pdf"', 'Übersicht 1.pdf'],
  ["attachment; filename*=UTF-8''%E5%A0%B1%E5%91%8A%2520.pdf", '報告%20.pdf'],
  ['attachment; filename="100% done; final.pdf"', '100% done; final.pdf'],
  ['attachment; filename=Q1.xlsx', 'Q1.xlsx'],
  ['attachment; filename="..%2Fx.pdf"', 'x.pdf'],
  ['attachment; filename="a%2F..%5Cb%00.pdf"', 'a_.._b_.pdf'],
  ['attachment; filename="RE: plan?.eml"', 'RE_ plan_.eml'],
  ['attachment; filename="invoice%E2%80%AEfdp.apk"', 'invoicefdp.apk'],
  ['attachment; filename=".pdf"', 'Attachment.pdf'],
  ['attachment; filename=".."', '_'],
  ['attachment', 'Attachment'],
  [undefined, 'Attachment'],
])('reads %s as %s', (header, expectedName) => {
  expect(getAttachmentName(header)).toBe(expectedName);
});

it.each(['a', '😀'])(
  'shortens a name of 300 times %s and keeps its extension',
  character => {
    const name = getAttachmentName(
      `attachment; filename="${encodeURIComponent(character.repeat(300))}.pdf"`,
    );

    expect(Buffer.byteLength(name)).toBe(236);
    expect(name.endsWith(`${character}.pdf`)).toBe(true);
  },
);
