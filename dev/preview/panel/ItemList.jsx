import { useState } from 'react';
import Icon from '../Icon';
import Button from './Button';

function Item({ title, detail, action }) {
  return (
    <li className="item">
      <div>
        <p title={title}>{title}</p>
        <p className="detail">{detail}</p>
      </div>
      {action && <Button isIconOnly {...action} />}
    </li>
  );
}

/** A collapsible list. `describeItem` returns an item's `{ title, detail, action }`. */
export default function ItemList({ title, items, describeItem }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <details onToggle={event => setIsOpen(event.target.open)}>
      <summary className="row">
        {title}
        <span className="chip">{items.length}</span>
        <Icon name="chevron-down" />
      </summary>
      {isOpen && (
        <ul aria-label={title}>
          {items.length === 0 && <Item detail="None" />}
          {items.map((item, index) => (
            <Item key={index} {...describeItem(item)} />
          ))}
        </ul>
      )}
    </details>
  );
}
