import { DOWNLOAD_LOOP_NAME } from '../../../server/alertStream/alertStreamFeature';
import type { AnnouncementSource } from '../../../server/alertStream/announcementSource';
import type { FeatureContext } from '../../../server/feature';
import { formatCapPath } from '../../provider/alerts/capXml';
import { isStreamAlert } from '../../provider/alerts/streamAlerts';
import { isProviderUp, type SampleState } from '../../provider/sampleState';
import { createFakeAnnouncementSource } from '../fakeAnnouncementSource';

export interface SampleStream {
  source: AnnouncementSource;
  /** Announces every stream alert unless the stream is down, and runs the downloads. */
  announceAlerts(context: FeatureContext): Promise<void>;
}

export function createSampleStream(getState: () => SampleState): SampleStream {
  function isConnected(): boolean {
    return isProviderUp(getState(), 'alertStream');
  }

  const source = createFakeAnnouncementSource(isConnected);
  return {
    source,
    async announceAlerts({ alertStream, loops }) {
      alertStream.startConsumer();
      if (!isConnected()) {
        return;
      }
      for (const { id } of getState().alerts.filter(isStreamAlert)) {
        await source.announcePath(formatCapPath(id));
        await loops.runStep(DOWNLOAD_LOOP_NAME);
      }
    },
  };
}
