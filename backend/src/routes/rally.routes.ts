import { rallyApi } from '@dustline/core/api/rally';
import { rallyController } from '../controllers/rally.controller';
import { route } from './route';

export const rallyRoutes = [
  route(rallyApi.chooseOption, rallyController.chooseOption, { perMinute: 60 }),
  route(rallyApi.setStatus, rallyController.setStatus),
  route(rallyApi.endDay, rallyController.endDay),
  route(rallyApi.results, rallyController.results, { perMinute: 60, largeAnswer: true }),
  route(rallyApi.announce, rallyController.announce, { perMinute: 60 }),
  route(rallyApi.confirmReceipt, rallyController.confirmReceipt),
  route(rallyApi.receipts, rallyController.receipts),
  route(rallyApi.card, rallyController.card),
  route(rallyApi.giveCard, rallyController.giveCard, { perMinute: 60 }),
  route(rallyApi.withdrawCard, rallyController.withdrawCard, { perMinute: 60 }),
  route(rallyApi.cards, rallyController.cards, { largeAnswer: true }),
];
