/** Ascending. Without a choice by the user, the focus goes to the first target of the highest priority. */
const FOCUS_PRIORITIES = ['readOnly', 'fallback', 'secondary', 'control', 'main', 'field'] as const;

export type FocusPriority = (typeof FOCUS_PRIORITIES)[number];

export interface FocusTarget {
  setFocusRequested(isRequested: boolean): void;
}

interface Registration {
  target: FocusTarget;
  rank: number;
  sequenceNumber: number;
}

/** Decides which control of one screen or modal has the D-pad focus. */
export class FocusScope {
  private readonly registrations = new Map<FocusTarget, Registration>();
  private registrationCount = 0;
  /** The target that has, or is to regain, the focus. It may have been removed. */
  private selection: Registration | undefined;
  private isSelectedByUser = false;
  private focusedTarget: FocusTarget | undefined;
  private requestedTarget: FocusTarget | undefined;
  private isActive = false;
  private frameId: number | undefined;

  /** Returns a function that removes `target`. */
  addTarget(target: FocusTarget, priority: FocusPriority): () => void {
    this.registrationCount += 1;
    this.registrations.set(target, {
      target,
      rank: FOCUS_PRIORITIES.indexOf(priority),
      sequenceNumber: this.registrationCount,
    });
    this.scheduleUpdate();
    return () => {
      this.registrations.delete(target);
      this.scheduleUpdate();
    };
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.cancelRequest();
    if (isActive && this.hasSelection()) {
      this.requestFocus();
    }
    this.scheduleUpdate();
  }

  hasFocusedTarget(): boolean {
    return this.focusedTarget !== undefined;
  }

  reportFocus(target: FocusTarget): void {
    this.focusedTarget = target;
    // When a screen appears or the focused view is removed, Android focuses an arbitrary view.
    const isUserMove = this.isActive && this.hasSelection() && this.requestedTarget === undefined;
    if (target === this.requestedTarget) {
      this.cancelRequest();
    } else if (isUserMove && target !== this.selection?.target) {
      this.selectTarget(target);
    }
  }

  reportBlur(target: FocusTarget): void {
    if (this.focusedTarget === target) {
      this.focusedTarget = undefined;
    }
  }

  /** Records the user's choice, which a target that is added later does not override. */
  selectTarget(target: FocusTarget): void {
    this.cancelRequest();
    this.selection = this.registrations.get(target);
    this.isSelectedByUser = true;
  }

  private hasSelection(): boolean {
    return this.selection !== undefined && this.registrations.has(this.selection.target);
  }

  /** Waits one frame, so that every target of a commit is registered and its native view exists. */
  private scheduleUpdate(): void {
    if (this.frameId !== undefined) {
      cancelAnimationFrame(this.frameId);
    }
    this.frameId = this.isActive ? requestAnimationFrame(() => this.updateSelection()) : undefined;
  }

  private updateSelection(): void {
    const candidate = this.findCandidate();
    const current = this.selection && this.registrations.get(this.selection.target);
    if (!candidate || (current && (this.isSelectedByUser || current.rank >= candidate.rank))) {
      return;
    }
    this.selection = candidate;
    this.isSelectedByUser = false;
    this.requestFocus();
  }

  /** Among the targets of the highest priority, prefers the successor of a removed selection. */
  private findCandidate(): Registration | undefined {
    const registrations = [...this.registrations.values()];
    const maxRank = Math.max(...registrations.map(({ rank }) => rank));
    const candidates = registrations.filter(({ rank }) => rank === maxRank);
    if (this.selection === undefined || this.hasSelection()) {
      return candidates[0];
    }
    const removedNumber = this.selection.sequenceNumber;
    const successor = candidates.find(({ sequenceNumber }) => sequenceNumber > removedNumber);
    return successor ?? candidates.at(-1);
  }

  private requestFocus(): void {
    this.cancelRequest();
    if (this.selection?.target !== this.focusedTarget) {
      this.requestedTarget = this.selection?.target;
      this.requestedTarget?.setFocusRequested(true);
    }
  }

  private cancelRequest(): void {
    this.requestedTarget?.setFocusRequested(false);
    this.requestedTarget = undefined;
  }
}

export interface FocusManager {
  /** Holds the controls that are outside a navigator's screen and outside a modal. */
  rootScope: FocusScope;
  /** Returns a function that closes `scope`. */
  openScope(scope: FocusScope, isModal: boolean): () => void;
}

/** Keeps one scope of a React root active: the newest modal, or else the newest screen. */
export function createFocusManager(): FocusManager {
  const rootScope = new FocusScope();
  let entries: { scope: FocusScope; isModal: boolean }[] = [];
  let activeScope = rootScope;
  rootScope.setActive(true);

  function setEntries(newEntries: typeof entries): void {
    entries = newEntries;
    const modalEntries = entries.filter(({ isModal }) => isModal);
    const topEntry = modalEntries.at(-1) ?? entries.at(-1);
    const topScope = topEntry?.scope ?? rootScope;
    if (topScope !== activeScope) {
      activeScope.setActive(false);
      activeScope = topScope;
      activeScope.setActive(true);
    }
  }

  return {
    rootScope,
    openScope(scope, isModal) {
      setEntries([...entries, { scope, isModal }]);
      return () => setEntries(entries.filter((entry) => entry.scope !== scope));
    },
  };
}
