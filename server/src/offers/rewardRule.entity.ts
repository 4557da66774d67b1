import {Check, Column, Entity, ForeignKey, Index, PrimaryGeneratedColumn} from 'typeorm';
import {ProductEntity} from '../catalogue/product.entity.ts';

@Entity('reward_rules')
@Check('reward_rules_quantities', 'buy_qty > 0 AND free_qty > 0')
@Index('reward_rules_one_active', ['productId'], {unique: true, where: 'active'})
export class RewardRuleEntity {
  @PrimaryGeneratedColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => ProductEntity, {name: 'reward_rules_product'})
  productId!: string;

  @Column('int')
  buyQty!: number;

  @Column('int')
  freeQty!: number;

  @Column('boolean', {default: true})
  active!: boolean;
}
