import type {OrderActor, OrderStatus} from '@patli/domain';
import {Check, Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {OrderEntity} from './order.entity.ts';

/** One entry of an order's history. */
@Entity('order_steps')
@Check('order_steps_actor', "actor IN ('customer', 'operator', 'system')")
export class OrderStepEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => OrderEntity)
  orderId!: string;

  /** Counted from 1. */
  @PrimaryColumn('int')
  step!: number;

  @Column('text')
  status!: OrderStatus;

  @Column('timestamptz')
  at!: Date;

  @Column('text')
  actor!: OrderActor;

  /** Copied, so that it outlives the operator's account. */
  @Column('text', {nullable: true})
  operatorEmail!: string | null;
}
