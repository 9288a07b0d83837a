/* The sizes are those of the widgets on a phone that is 390 pt wide. */
.panel-page button.widget {
  display: flex;
  flex: none;
  flex-direction: column;
  width: 158px;
  height: 158px;
  padding: 12px;
  border-radius: 22px;
  background: linear-gradient(#26343a, #1a1e16);
  color: #d6cfc0;
  font: 13px / 16px Barlow-Regular;
  text-align: left;

  &.medium {
    width: min(338px, 100%);
  }

  b {
    color: #f0e9dc;
    font-family: Barlow-SemiBold;
    font-weight: normal;
  }

  i {
    font-size: 13px;
    font-style: normal;
  }

  .header {
    display: flex;
    gap: 6px;
    height: 22px;
    padding: 0 2px;
    color: #ada796;
    white-space: nowrap;

    b {
      flex: 1;
      overflow: hidden;
      text-overflow: ellipsis;
    }
  }

  .columns {
    display: grid;
    grid: 112px / auto-flow minmax(0, 1fr);
  }

  .day {
    display: flex;
    flex-direction: column;
    align-items: center;
    gap: 2px;
    text-align: center;
    white-space: nowrap;
  }

  .ring {
    display: grid;
    flex: 1;
    place-items: center;
    width: 100%;
    background: center / contain no-repeat;
    container-type: size;

    b {
      font: 38cqh BarlowSemiCondensed-SemiBold;
    }
  }

  .day:not(:only-child) .line:first-child {
    font-size: 12px;
  }

  .line + .line {
    font-size: 11px;
  }

  .message {
    display: grid;
    align-content: center;
    gap: 3px;
    padding: 0 2px;

    b {
      font-size: 16px;
      line-height: 19px;
    }

    i {
      font-size: 20px;
      line-height: 1;
    }
  }
}
