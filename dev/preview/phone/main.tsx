import { App } from '../../../src/App';
import { createRuntime } from '../../../src/runtime/createRuntime';
import { parsePageOptions } from '../pageOptions';
import { renderPage } from '../renderPage';
import { createBrowserServices } from './createBrowserServices';
import { imitatePhone } from './imitatePhone';
import { connectPhone } from './SimulatedPhone';

renderPage(async () => {
  const phone = await connectPhone(parsePageOptions(location.search));
  imitatePhone(phone.getState());
  phone.subscribeToField('fontScale', imitatePhone);
  // A real app cannot change its platform or version without a restart.
  phone.subscribeToField('platform', () => location.reload());
  phone.subscribeToField('appVersion', () => location.reload());

  const { serverUrl, stationUrl } = phone.getState();
  const services = createBrowserServices(phone);
  return <App runtime={createRuntime(services, { serverUrl, stationUrl })} />;
});
