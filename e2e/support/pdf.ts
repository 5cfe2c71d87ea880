import type { ParsedMail } from 'mailparser';

/** Returns the text of the PDF that is attached to `message`. */
export async function readAttachedPdf(message: ParsedMail): Promise<string> {
  const attachment = message.attachments.find(
    ({ contentType }) => contentType === 'application/pdf',
  );
  if (!attachment) {
    throw new Error(`No PDF in the e-mail with subject=${message.subject}`);
  }
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const data = new Uint8Array(attachment.content);
  const document = await getDocument({ data }).promise;
  const texts: string[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber += 1) {
    const page = await document.getPage(pageNumber);
    const { items } = await page.getTextContent();
    texts.push(...items.map(item => ('str' in item ? item.str : '')));
  }
  await document.destroy();
  return texts.join(' ').replace(/\s+/g, ' ');
}
