import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import Row from '../Row';
import Sheet from '../Sheet';
import SheetRows from '../SheetRows';
import { showToast } from '../ToastHost';

/** Asks what to do with a mailto: link, because the default mail app may be personal. */
export default function MailLinkSheet() {
  const { adapters, links } = useServices();
  const mailLink = useStore(links.store, state => state.mailLink);

  async function copyAddress() {
    links.dismissMailLink();
    await adapters.clipboard.setText(mailLink.address);
    showToast('Address copied');
  }

  function openInAnotherApp() {
    links.dismissMailLink();
    links.openExternally(mailLink.url);
  }

  return (
    mailLink && (
      <Sheet
        title="Write to this address"
        subtitle={mailLink.address}
        onClose={links.dismissMailLink}
      >
        <SheetRows>
          <Row
            icon="content-copy"
            title="Copy address"
            detail="Paste it into a new message here"
            onPress={copyAddress}
          />
          <Row
            icon="open-in-new"
            title="Open in another app"
            detail="It may send from your personal mail"
            onPress={openInAnotherApp}
          />
        </SheetRows>
      </Sheet>
    )
  );
}
