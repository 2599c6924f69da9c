import type { Episode } from '../../domain/records';
import type { Formatter } from './formatter';

export function describeEpisode(formatter: Formatter, episode: Episode): string {
  return episode.edd
    ? formatter.t('chartPdf.episodeDue', { date: formatter.formatDate(episode.edd) })
    : formatter.t('chartPdf.episodeOpened', { date: formatter.formatDay(episode.createdAt) });
}
