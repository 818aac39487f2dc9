import { phone } from '../../platform/phone';
import { showNotice } from '../../stores/noticeStore';

/** A notice for a rider who is looking, and a notification that waits for one who is not. */
export function tellNews(news: { id: string; title: string; body: string }): void {
  showNotice(news.body);
  void phone().signals.notify(news);
}
