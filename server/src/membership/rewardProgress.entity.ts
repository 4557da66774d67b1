import {Check, Column, Entity, ForeignKey, PrimaryColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';
import {RewardRuleEntity} from '../offers/rewardRule.entity.ts';

/** Kept by product, so that earned units outlive the rule that gave them. */
@Entity('reward_progress')
@Check('reward_progress_units', 'units_counted >= 0 AND free_available >= 0')
export class RewardProgressEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('users', 'id', {onDelete: 'CASCADE'})
  userId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => ProductEntity)
  productId!: string;

  /** The rule under which units were last counted. */
  @Column('uuid')
  @ForeignKey(() => RewardRuleEntity)
  ruleId!: string;

  @Column('int')
  unitsCounted!: number;

  @Column('int')
  freeAvailable!: number;
}
