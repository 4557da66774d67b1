import {Injectable} from '@nestjs/common';
import {canMove, isOpenStatus, nextStep, type OrderStatus} from '@patli/domain';
import type {AdvanceBody, AdvanceReply, OrderStatusBody, Tracking} from '@patli/domain/api';
import {AuditService} from '../audit/audit.service.ts';
import {ApiError, type Caller, type OperatorError} from '../http/index.ts';
import {OrdersGateway} from '../notifications/orders.gateway.ts';
import {OrderEntity} from './order.entity.ts';
import {OrderFlowService} from './orderFlow.service.ts';
import type {OrderRecord} from './orderRecord.ts';

const WRONG_STEP: OperatorError = {
  status: 422,
  code: 'wrong_step',
  message: 'An order moves one step at a time, once it is confirmed',
};
const REASON_REQUIRED: OperatorError = {
  status: 422,
  code: 'reason_required',
  field: 'reason',
  message: 'Give the reason for cancelling',
};
const NOT_TRACKABLE: OperatorError = {
  status: 422,
  code: 'not_trackable',
  message: 'Only an open national order takes a tracking number',
};

/** Someone else got there first, so the operator's page is out of date. */
const isStale = (order: OrderRecord, to: OrderStatus): boolean =>
  !isOpenStatus(order.status) || order.history.some(step => step.status === to);

/** What operators do to orders. */
@Injectable()
export class FulfilmentService {
  constructor(
    private readonly flow: OrderFlowService,
    private readonly audit: AuditService,
    private readonly gateway: OrdersGateway,
  ) {}

  setStatus(
    operator: Caller,
    id: string,
    {status: to, reason}: OrderStatusBody,
  ): Promise<OrderRecord> {
    return this.flow.change({id}, (tx, order) => {
      if (!canMove(order.status, to, 'operator')) {
        throw new ApiError(isStale(order, to) ? 'order_changed' : WRONG_STEP);
      }
      if (to === 'cancelled' && !reason) throw new ApiError(REASON_REQUIRED);
      return this.flow.move(tx, order, {
        to,
        reason,
        actor: 'operator',
        operatorEmail: operator.email,
      });
    });
  }

  /** Each order takes the step after the status that the operator saw, or says why not. */
  async advance(operator: Caller, {orders}: AdvanceBody): Promise<AdvanceReply> {
    const results: AdvanceReply['results'] = [];
    for (const {id, from} of orders) {
      try {
        const status = nextStep(from);
        if (!status) throw new ApiError(WRONG_STEP);
        await this.setStatus(operator, id, {status});
        results.push({id, status, error: null});
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        results.push({id, status: null, error: error.toReply()});
      }
    }
    return {results};
  }

  setTracking(operator: Caller, id: string, tracking: Tracking): Promise<OrderRecord> {
    return this.flow.change({id}, async (tx, order) => {
      const {userId, mode, status} = order;
      if (!userId || mode !== 'national' || !isOpenStatus(status))
        throw new ApiError(NOT_TRACKABLE);
      await tx.manager.update(OrderEntity, id, {tracking});
      // The number stays out of the log, which outlives the customer's account.
      await this.audit.record(tx, operator, {
        subject: 'orders',
        subjectId: id,
        action: 'tracking',
        after: {carrier: tracking.carrier},
      });
      tx.afterCommit(() => this.gateway.tell(order));
      return {...order, tracking};
    });
  }
}
