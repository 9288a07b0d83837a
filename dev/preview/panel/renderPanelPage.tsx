import { createRoot } from 'react-dom/client';
import ControlPanel from './ControlPanel';
import './panel.css';

/** Shows the app in a phone-sized iframe, and a control panel for each device that the iframe starts. */
export function renderPanelPage(rootElement: HTMLElement): void {
  const iframe = document.createElement('iframe');
  const panelElement = document.createElement('aside');
  const panelRoot = createRoot(panelElement);
  iframe.title = 'Highseat';
  iframe.src = window.location.href;
  iframe.addEventListener('appstart', () => {
    if (iframe.contentWindow) {
      // A reload of the page then shows what the iframe shows.
      history.replaceState(null, '', iframe.contentWindow.location.href);
      panelRoot.render(<ControlPanel appWindow={iframe.contentWindow} />);
    }
  });
  rootElement.className = 'panel-page';
  rootElement.append(iframe, panelElement);
}
